import { Linking } from 'react-native';

import { phoneLinks } from '@/services/media/phoneLinks.service';

describe('phoneLinks', () => {
  it.each([
    ['openDialer', 'tel:+15550142'],
    ['openMessages', 'sms:+15550142'],
  ])('%s opens %s', async (method, expectedUrl) => {
    await phoneLinks[method]('+15550142');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('rejects when no app handles the link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(phoneLinks.openMessages('112')).rejects.toThrow('No Activity found');
  });
});
