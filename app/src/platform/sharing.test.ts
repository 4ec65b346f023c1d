import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import SystemShare from 'react-native-share';
import { disk, File, Paths, SHARED } from '../../testing/stand-ins/expo-file-system';
import { sharing } from './sharing';

function deviceFile(name, mediaType) {
  disk.hasAllFilesAccess = true;
  disk.put(`${SHARED}/${name}`, name);
  return { uri: `file://${SHARED}/${encodeURIComponent(name)}`, name, mediaType };
}

test('several files go out together, as copies in the one folder that providers reach', async () => {
  await sharing.sendFiles([deviceFile('Scan 1.jpg', 'image/jpeg'), deviceFile('Scan [2].jpg', 'image/jpeg')]);
  const [{ urls, type }] = SystemShare.open.mock.lastCall;
  expect(type).toBe('image/jpeg');
  expect(urls.map((url) => String(disk.files.get(new File(url).path).bytes))).toEqual([
    'Scan 1.jpg',
    'Scan [2].jpg',
  ]);
  expect(urls.every((url) => url.startsWith(Paths.cache.uri))).toBe(true);
});

test('"Open with" grants another app a read of the file', async () => {
  await sharing.openWith(deviceFile('Lease.pdf', 'application/pdf'));
  if (Platform.OS === 'ios') return expect(SystemShare.open.mock.lastCall[0].url).toMatch(/\/Lease\.pdf$/);
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: expect.stringMatching(/^content:.*\/Lease\.pdf$/),
    type: 'application/pdf',
    flags: 1,
  });
});

test('printing gets a copy, and closing the print sheet is no failure', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await sharing.print(deviceFile('Lease.pdf', 'application/pdf'));
  expect(printAsync.mock.lastCall[0].uri.startsWith(Paths.cache.uri)).toBe(true);
});
