import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.samespot.test/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'data.json',
};

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('Join me');
  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});

it('shares a download under its file name', async () => {
  await shareSheet.shareDownload(DOWNLOAD);
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}downloads/data.json`);
});

it('downloads with the given headers, over an earlier file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  await shareSheet.shareDownload(DOWNLOAD);
  expect(download).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});
