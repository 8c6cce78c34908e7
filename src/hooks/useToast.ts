import {createContext} from 'react';

import {useRequiredContext} from './useRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Shows it in the header, for a screen whose lower half holds its controls. */
  isAtTop?: boolean;
  action?: {label: string; onPress: () => void};
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. An open Sheet covers toasts, so use a Notice inside one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
