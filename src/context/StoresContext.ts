import type { Stores } from '../storage/stores';
import { requiredContext } from './requiredContext';

export const [StoresContext, useStores] = requiredContext<Stores>('Stores');
