// A closed or sleeping tab cannot ring, so the web has no alarms.
export const createAlarmService = () => null;
