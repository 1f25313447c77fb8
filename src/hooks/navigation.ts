import { type Href, router } from 'expo-router';

export type ProjectScreen =
  | 'setup'
  | 'pieces'
  | 'material'
  | 'import'
  | 'profile-choice'
  | 'algorithm'
  | 'compare'
  | 'results'
  | 'add-pieces'
  | 'drawing'
  | 'order-list'
  | 'saw'
  | 'saw-programs';

/** A screen about one material takes its `getMaterialKey` in the parameter `material`. */
export function getProjectHref(
  projectId: string,
  screen: ProjectScreen,
  params: Record<string, string | number> = {},
): Href {
  return { pathname: `/project/[projectId]/${screen}`, params: { ...params, projectId } };
}

/** A screen that a link or a file opened has nothing behind it, and goes to Home instead. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  router.dismissTo('/');
}
