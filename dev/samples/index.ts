import { sampleCity } from './alderport/sampleCity';
import type { SampleRegion } from './SampleRegion';
import { tinyLondon } from './tiny/london';
import { tinySanDiego } from './tiny/sanDiego';
import { tinySingapore } from './tiny/singapore';

export { SAMPLE_POSITION } from './alderport/map';
export { sampleCity, tinyLondon, tinySanDiego, tinySingapore, type SampleRegion };

export const SAMPLE_REGIONS: SampleRegion[] = [sampleCity, tinyLondon, tinySanDiego, tinySingapore];
