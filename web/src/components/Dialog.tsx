import {X} from 'lucide-react';
import {type ReactNode, useEffect, useId, useRef} from 'react';
import {Button} from './Button';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal dialog, which is open while it is mounted. */
export function Dialog({title, onClose, children}: DialogProps) {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onClose={onClose}>
      <h2 id={titleId}>{title}</h2>
      {children}
      <div className={styles.close}>
        <Button
          variant="plain"
          isCompact
          icon={X}
          aria-label="Close"
          onClick={() => dialogRef.current?.close()}
        />
      </div>
    </dialog>
  );
}
