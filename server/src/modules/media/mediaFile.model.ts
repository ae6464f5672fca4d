import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';

export class MediaFile extends Model<InferAttributes<MediaFile>, InferCreationAttributes<MediaFile>> {
  declare key: CreationOptional<string>;
  declare accountId: string | null;
  declare isAttached: boolean;
  declare createdAt: Date;
}

export const mediaFileModel: ModelDefinition = {
  initialize: (sequelize) =>
    MediaFile.init(
      {
        key: buildRandomIdAttribute(),
        accountId: DataTypes.UUID,
        isAttached: DataTypes.BOOLEAN,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
