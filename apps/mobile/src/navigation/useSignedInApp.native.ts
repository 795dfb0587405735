import { SignedInApp } from './SignedInApp';
import type * as contract from './useSignedInApp';

export const useSignedInApp: typeof contract.useSignedInApp = () => SignedInApp;
