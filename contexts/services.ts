import type { Services } from '@/services/services';
import { requiredContext } from './required';

export const [ServicesContext, useServices] = requiredContext<Services>('services');
