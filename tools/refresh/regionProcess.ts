import { terminalReporter } from '../cli/Reporter';
import { judgeRegion, type RegionJob } from './judgeRegion';
import { answerParent } from './ownProcess';

answerParent(job => judgeRegion(job as RegionJob, terminalReporter));
