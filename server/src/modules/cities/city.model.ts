import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export class City extends Model<InferAttributes<City>, InferCreationAttributes<City>> {
  /** The GeoNames id. */
  declare id: number;
  declare name: string;
  declare region: string;
  declare countryCode: string;
  declare lat: number;
  declare lng: number;
  declare population: number;
  declare timeZone: string;
}

export const cityModel: ModelDefinition = {
  initialize: (sequelize) =>
    City.init(
      {
        id: { type: DataTypes.INTEGER, primaryKey: true },
        name: DataTypes.TEXT,
        region: DataTypes.TEXT,
        countryCode: DataTypes.TEXT,
        lat: DataTypes.DOUBLE,
        lng: DataTypes.DOUBLE,
        population: DataTypes.INTEGER,
        timeZone: DataTypes.TEXT,
      },
      { sequelize },
    ),
};
