import type { SignStyle } from '../transit/region/region';
import { requiredContext } from './requiredContext';

/** Apart from the open region, so that signs can be drawn for one that is not downloaded yet. */
export const [SignStyleContext, useSignStyle] = requiredContext<SignStyle>('SignStyle');
