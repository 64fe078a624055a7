import Toast from 'react-native-toast-message';

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
}

/** For a change that the screen has already shown: the rider hears of it only if it fails. */
export function reportFailedSave(saving: Promise<unknown>): void {
  saving.catch(() => showToast('That could not be saved. Your phone may be out of space.'));
}
