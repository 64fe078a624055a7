import type { Units } from '../wording/distances';
import { requiredContext } from './requiredContext';

export const [UnitsContext, useUnits] = requiredContext<Units>('Units');
