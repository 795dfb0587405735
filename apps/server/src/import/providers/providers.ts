import type { Services } from '../../services';
import type { BankProvider } from './provider';
import { SampleProvider } from './sample/provider';

const providersByServer = new WeakMap<Services, Map<string, BankProvider>>();

/** A server's providers by name. Statement files are not among them: they have nothing to be asked for. */
export function providersOf(services: Services): Map<string, BankProvider> {
  let providers = providersByServer.get(services);
  if (!providers) {
    const all: BankProvider[] = [new SampleProvider(services)];
    providers = new Map(all.map((provider) => [provider.name, provider]));
    providersByServer.set(services, providers);
  }
  return providers;
}
