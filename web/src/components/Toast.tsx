import {Check} from 'lucide-react';
import {createContext, type ReactNode, use, useEffect, useState} from 'react';
import styles from './Toast.module.css';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Returns a function that briefly confirms a success. Errors belong beside their cause. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [message, setMessage] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setMessage(''), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <div role="status">
        {message && (
          <div className={styles.toast}>
            <Check />
            {message}
          </div>
        )}
      </div>
    </ToastContext>
  );
}
