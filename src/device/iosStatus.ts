import { NativeModules } from 'react-native';

interface IosStatus {
  /** True until the rider has been asked, and again once "Allow Once" has run out. */
  isLocationUndecided(): Promise<boolean>;
  /** True on a hotspot and in Low Data Mode, which NetInfo reports as plain Wi-Fi. */
  isNetworkCostly(): Promise<boolean>;
}

/** What the libraries cannot tell on iOS, from `IosStatus.m`. Android needs no such module. */
export const iosStatus = NativeModules.IosStatus as IosStatus | null | undefined;
