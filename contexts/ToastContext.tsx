import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/display/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (toast: ToastContent | null) => void;

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns a function that shows a toast in place of the current one. Null hides it. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
