import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NfcError, type NfcFailure, type NfcTag} from '../../device/nfc';
import {buildLabelUrl} from '../../domain/codes';
import {findItemByNfcTag} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useDevice, useEnqueue, useSession} from '../../hooks';
import {linkNfcTag} from '../../sync/operations/itemCommands.operations';

export type NfcWriteState =
  | {
      step:
        | 'ready'
        | 'waiting'
        | 'written'
        | 'mismatch'
        | Exclude<NfcFailure, 'cancelled'>;
    }
  | {step: 'occupied'; previousItem: Item};

const READY: NfcWriteState = {step: 'ready'};

export function useNfcWrite() {
  const {t} = useTranslation();
  const {haptics, nfc} = useDevice();
  const {account, engine} = useSession();
  const enqueue = useEnqueue();
  const [state, setState] = useState<NfcWriteState>(READY);

  useEffect(
    () => () => {
      nfc.cancelSession();
    },
    [nfc],
  );

  const writeAndLink = async (
    itemId: string,
    replacedItemId?: string,
  ): Promise<NfcWriteState> => {
    const url = buildLabelUrl(account.profile.publicUrl, itemId);
    const findOtherItem = (tag: NfcTag) => {
      const item = findItemByNfcTag(engine.getData().items, tag);
      return item?.id === itemId || item?.id === replacedItemId
        ? undefined
        : item;
    };

    const tag = await nfc.writeTag(
      url,
      t('nfc.steps.waiting.title'),
      foundTag => !findOtherItem(foundTag),
    );
    if (tag.url !== url) {
      const previousItem = findOtherItem(tag);
      return previousItem
        ? {step: 'occupied', previousItem}
        : {step: 'mismatch'};
    }
    return (await enqueue(linkNfcTag({itemId, uid: tag.uid})))
      ? {step: 'written'}
      : READY;
  };

  /** A sticker of another item is overwritten only if that item is `replacedItemId`. */
  const writeSticker = async (itemId: string, replacedItemId?: string) => {
    setState({step: 'waiting'});
    const result = await writeAndLink(itemId, replacedItemId).catch(
      (error): NfcWriteState => {
        const failure = error instanceof NfcError ? error.failure : 'unknown';
        return failure === 'cancelled' ? READY : {step: failure};
      },
    );
    setState(result);
    if (result !== READY) {
      haptics.playFeedback(result.step === 'written' ? 'success' : 'warning');
    }
  };

  return {state, writeSticker, reset: () => setState(READY)};
}
