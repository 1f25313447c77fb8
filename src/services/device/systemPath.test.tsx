import { screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { resolveSystemPath } from './systemPath';

function OpenRoute() {
  return <Text>{useLocalSearchParams().uri}</Text>;
}

test.each([
  'file:///private/var/Inbox/Yard%20gate%20%232.kerfbar',
  'file:///private/var/Inbox/100%25+A&B.csv',
  'content://com.android.externalstorage.documents/document/primary%3AJobs%2FB1.nc1',
  'content://mail.provider/attachments/7?account=a%40b&type=text%2Fcsv',
])('delivers %s unchanged to the open route', (uri) => {
  renderRouter({ open: OpenRoute }, { initialUrl: resolveSystemPath(uri) });

  expect(screen.getByText(uri)).toBeOnTheScreen();
});

test.each(['/', 'kerfbar://settings', 'exp://localhost:8081'])('keeps %s', (path) => {
  expect(resolveSystemPath(path)).toBe(path);
});
