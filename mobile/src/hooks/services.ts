import { type Context, createContext, useContext } from 'react';
import type { Device } from '../device/types';
import type { Account } from '../services/account';
import type { AppServices } from '../services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useDevice(): Device {
  return useAppServices().device;
}

/** Available on signed-in screens only. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
