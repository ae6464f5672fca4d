import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { PlaceCategory } from '../places/place.schemas.ts';
import type { SuggestionStatus } from './suggestion.schemas.ts';

export class PlaceSuggestion extends Model<InferAttributes<PlaceSuggestion>, InferCreationAttributes<PlaceSuggestion>> {
  declare id: CreationOptional<string>;
  declare profileId: string;
  declare name: string;
  declare category: PlaceCategory;
  declare lat: number;
  declare lng: number;
  declare status: SuggestionStatus;
  /** The place that approval created. */
  declare placeId: string | null;
  declare createdAt: Date;
}

export const placeSuggestionModel: ModelDefinition = {
  initialize: (sequelize) =>
    PlaceSuggestion.init(
      {
        id: buildTimeOrderedIdAttribute(),
        profileId: DataTypes.UUID,
        name: DataTypes.TEXT,
        category: DataTypes.TEXT,
        lat: DataTypes.DOUBLE,
        lng: DataTypes.DOUBLE,
        status: DataTypes.TEXT,
        placeId: DataTypes.UUID,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
