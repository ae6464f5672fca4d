import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';
import { City } from '../cities/city.model.ts';
import type { PlaceCategory, PlaceStatus } from './place.schemas.ts';

export class Place extends Model<InferAttributes<Place>, InferCreationAttributes<Place>> {
  declare id: CreationOptional<string>;
  declare sourceId: string;
  declare name: string;
  declare category: PlaceCategory;
  declare lat: number;
  declare lng: number;
  declare address: string;
  declare timeZone: string;
  declare cityId: number | null;
  declare status: PlaceStatus;
  declare editedAt: Date | null;

  declare city?: NonAttribute<City | null>;
}

export const placeModel: ModelDefinition = {
  initialize: (sequelize) =>
    Place.init(
      {
        id: buildRandomIdAttribute(),
        sourceId: DataTypes.TEXT,
        name: DataTypes.TEXT,
        category: DataTypes.TEXT,
        lat: DataTypes.DOUBLE,
        lng: DataTypes.DOUBLE,
        address: DataTypes.TEXT,
        timeZone: DataTypes.TEXT,
        cityId: DataTypes.INTEGER,
        status: DataTypes.TEXT,
        editedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
  associate() {
    Place.belongsTo(City, { as: 'city' });
  },
};
