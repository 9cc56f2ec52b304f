import { worker } from 'workerpool';
import { contourLayer } from './contourLayer';

worker({ contourLayer });
