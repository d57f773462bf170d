import { simulateNight } from './simulate-night';
import { runSimulation } from '../run-simulation';

runSimulation(simulateNight);
