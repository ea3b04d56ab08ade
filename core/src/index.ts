export * from './geo';
export * from './math';
export * from './push';
export * from './time';

export * from './model/cameras';
export * from './model/drive';
export * from './model/errors';
export * from './model/health';
export * from './model/network';
export * from './model/places';
export * from './model/query';
export * from './model/reminders';
export * from './model/rider';
export * from './model/sailings';
export * from './model/tracking';
export * from './model/transit';
export * from './model/vessels';

export * from './rules/bulletinEffects';
export * from './rules/advice';
export * from './rules/connection';
export * from './rules/delay';
export * from './rules/departure';
export * from './rules/freshness';
export * from './rules/leaveBy';
export * from './rules/leaveEarly';
export * from './rules/odds';
export * from './rules/plan';
export * from './rules/space';
export * from './rules/spaceSeries';
export * from './rules/tracking';
export * from './rules/transitLookup';

export * from './reminders/advance';
export * from './reminders/estimate';
export * from './reminders/noticeText';
export * from './reminders/status';
