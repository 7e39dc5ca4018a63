import {Check, Copy} from 'lucide-react';
import {useRef, useState} from 'react';
import {Button} from '../../components/Button';
import {Input} from '../../components/Input';

export function InvitationLink({url}: {url: string}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [buttonLabel, setButtonLabel] = useState<
    'Copy' | 'Copied' | 'Selected'
  >('Copy');

  async function copyLink() {
    // The selection lets the user copy by keyboard where the browser withholds the clipboard.
    inputRef.current?.select();
    try {
      await navigator.clipboard.writeText(url);
      setButtonLabel('Copied');
    } catch {
      setButtonLabel('Selected');
    }
  }

  return (
    <Input
      ref={inputRef}
      readOnly
      aria-label="Invitation link"
      value={url}
      accessory={
        <Button
          variant="secondary"
          isCompact
          icon={buttonLabel === 'Copied' ? Check : Copy}
          onClick={copyLink}>
          {buttonLabel}
        </Button>
      }
    />
  );
}
