import type { JSONColumnType } from 'kysely';

import type { Database } from '../../db/database';
import { type Model, MODEL_VERSION } from '../model/predict';

type ModelTables = { forecast_models: { version: number; service_date: string; model: JSONColumnType<Model> } };

export interface DatedModel {
  /** The model was trained on the days before this service date. */
  date: string;
  model: Model;
}

export function loadModel(db: Database): Promise<DatedModel | undefined> {
  return db
    .withTables<ModelTables>()
    .selectFrom('forecast_models')
    .select(['service_date as date', 'model'])
    .where('version', '=', MODEL_VERSION)
    .executeTakeFirst();
}

/** Replaces the stored model of the current `MODEL_VERSION`. */
export async function saveModel(db: Database, { date, model }: DatedModel): Promise<void> {
  await db
    .withTables<ModelTables>()
    .insertInto('forecast_models')
    .values({ version: MODEL_VERSION, service_date: date, model: JSON.stringify(model) })
    .onConflict((conflict) =>
      conflict.column('version').doUpdateSet((row) => ({ service_date: date, model: row.ref('excluded.model') })),
    )
    .execute();
}
