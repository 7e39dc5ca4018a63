import Share from 'react-native-share';
import type {ShareSheet} from '../system';

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    await Share.open({url: file.uri, type: file.mimeType, failOnCancel: false});
  },

  async shareText(text, title) {
    await Share.open({
      message: text,
      title,
      subject: title,
      failOnCancel: false,
    });
  },
};
