import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';

export class Offer extends Model<InferAttributes<Offer>, InferCreationAttributes<Offer>> {
  declare id: CreationOptional<string>;
  declare placeId: string;
  declare title: string;
  declare details: string;
  /** Both dates are inclusive and in the place's time zone. */
  declare validFrom: string;
  declare validTo: string;
  /** Set when the partner ends the offer before `validTo`. */
  declare endedAt: Date | null;
  declare createdAt: Date;
}

export const offerModel: ModelDefinition = {
  initialize: (sequelize) =>
    Offer.init(
      {
        id: buildRandomIdAttribute(),
        placeId: DataTypes.UUID,
        title: DataTypes.TEXT,
        details: DataTypes.TEXT,
        validFrom: DataTypes.DATEONLY,
        validTo: DataTypes.DATEONLY,
        endedAt: DataTypes.DATE,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
