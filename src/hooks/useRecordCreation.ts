import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {RouteName} from '../navigation/routeNames';
import {generateId} from '../utils/ids';
import {useRecord} from './useData';

const EDITOR_ROUTES = {
  checklistTemplates: RouteName.ChecklistTemplateEdit,
  kits: RouteName.KitEdit,
  outsideCrew: RouteName.OutsideCrewEdit,
} as const;

/** Returns a function that opens the editor of a new record. `onCreate` runs if it is saved. */
export function useRecordCreation(
  collection: keyof typeof EDITOR_ROUTES,
  onCreate: (recordId: string) => void,
): () => void {
  const navigation = useNavigation();
  const [expectedId, setExpectedId] = useState<string>();
  const createdId = useRecord(collection, expectedId)?.id;

  useEffect(() => {
    if (createdId) {
      setExpectedId(undefined);
      onCreate(createdId);
    }
  }, [createdId, onCreate]);

  return () => {
    const newId = generateId();
    setExpectedId(newId);
    navigation.navigate(EDITOR_ROUTES[collection], {newId});
  };
}
