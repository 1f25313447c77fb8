import type { Project } from '@/services/model/project';
import {
  KERFBAR_EXTENSION,
  KERFBAR_MIME_TYPE,
  serializeProjectFile,
} from '@/services/storage/kerfbarFile';

import type { FileDocument } from './document';
import { buildFileName } from './fileName';

function createKerfbarDocument(name: string, buildContent: () => Uint8Array): FileDocument {
  const fileName = buildFileName([name], KERFBAR_EXTENSION);
  return { type: 'file', fileName, mimeType: KERFBAR_MIME_TYPE, buildContent };
}

export function createProjectDocument(project: Project): FileDocument {
  return createKerfbarDocument(project.name, () => serializeProjectFile(project));
}

export function createBackupDocument(content: Uint8Array, dateText: string): FileDocument {
  return createKerfbarDocument(`Kerfbar ${dateText}`, () => content);
}
