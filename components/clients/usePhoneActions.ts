import { parsePhoneNumber } from '@/domain/clients/phoneNumber';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { PhoneLinks } from '@/types/mediaServices.types';

/** `phone` is a client's phone as the user typed it. */
interface PhoneActions {
  callPhone: (phone: string) => void;
  messagePhone: (phone: string) => void;
}

export function usePhoneActions(): PhoneActions {
  const { phoneLinks } = useServices();
  const { showToast } = useToast();

  function openPhoneLink(method: keyof PhoneLinks, phone: string, errorMessage: string): void {
    const phoneNumber = parsePhoneNumber(phone);
    if (phoneNumber === null) {
      showToast({ message: `“${phone}” isn't a phone number`, tone: 'error' });
      return;
    }
    phoneLinks[method](phoneNumber).catch(() =>
      showToast({ message: errorMessage, tone: 'error' }),
    );
  }

  return {
    // iOS also rejects when the user cancels its confirmation, so the message names no cause.
    callPhone: (phone) => openPhoneLink('openDialer', phone, 'Call not started'),
    messagePhone: (phone) => openPhoneLink('openMessages', phone, 'No messaging app found'),
  };
}
