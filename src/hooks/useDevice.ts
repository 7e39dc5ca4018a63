import {createContext} from 'react';
import type {DeviceServices} from '../device/DeviceServices';
import {useRequiredContext} from './useRequiredContext';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
