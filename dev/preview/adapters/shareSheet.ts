import type { ShareSheet } from '@/platform/services';
import { appendDeviceLog } from '../deviceStore';

export const shareSheet: ShareSheet = {
  shareText: async (text) => appendDeviceLog('share', text),
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    appendDeviceLog('download', fileName);
  },
};
