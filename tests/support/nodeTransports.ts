import axios from 'axios';
import { connectLiveUpdates } from '../../src/services/api/liveConnection';

export const NODE_TRANSPORTS = { httpAdapter: axios.getAdapter('http'), connectLiveUpdates };
