import type { CallAnswer } from '@/contract';

export type Dashboard = CallAnswer<'dashboard'>;
