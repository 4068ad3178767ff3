import type { Stats } from '@/features/stats/domain/stats.types';

export interface StatsCardProps {
  stats: Stats;
  currency: string;
}
