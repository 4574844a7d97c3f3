import { BUNDLED_WATERWAYS, type Waterway } from '@delta/shared/rules/rivers';
import { create } from 'zustand';

const useChart = create(() => ({ waterways: BUNDLED_WATERWAYS }));

export const useWaterways = (): readonly Waterway[] => useChart((chart) => chart.waterways);
