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
import { genderSchema, type Bill, type Gender, type Intent } from './profile.schemas.ts';

export class Profile extends Model<InferAttributes<Profile>, InferCreationAttributes<Profile>> {
  declare id: CreationOptional<string>;
  /** The account's id; null after deletion. */
  declare authId: string | null;
  declare emailHash: string;
  declare firstName: string;
  declare birthDate: string;
  declare gender: Gender;
  declare bio: CreationOptional<string>;
  declare photos: string[];
  declare interests: string[];
  declare intent: Intent;
  declare billPref: Bill;
  declare homeLat: number;
  declare homeLng: number;
  declare homeCityId: number | null;
  declare visible: CreationOptional<boolean>;
  declare friendGenders: CreationOptional<Gender[]>;
  declare datingGenders: CreationOptional<Gender[]>;
  declare minAge: number | null;
  declare maxAge: number | null;
  declare inviteCode: string;
  declare referredBy: string | null;
  declare createdAt: Date;
  declare suspendedAt: Date | null;
  declare suspensionReason: string | null;
  declare deletedAt: Date | null;

  declare homeCity?: NonAttribute<City | null>;
}

export const profileModel: ModelDefinition = {
  initialize: (sequelize) =>
    Profile.init(
      {
        id: buildRandomIdAttribute(),
        authId: DataTypes.UUID,
        emailHash: DataTypes.TEXT,
        firstName: DataTypes.TEXT,
        birthDate: DataTypes.DATEONLY,
        gender: DataTypes.TEXT,
        bio: { type: DataTypes.TEXT, defaultValue: '' },
        photos: DataTypes.ARRAY(DataTypes.TEXT),
        interests: DataTypes.ARRAY(DataTypes.TEXT),
        intent: DataTypes.TEXT,
        billPref: DataTypes.TEXT,
        homeLat: DataTypes.DOUBLE,
        homeLng: DataTypes.DOUBLE,
        homeCityId: DataTypes.INTEGER,
        visible: { type: DataTypes.BOOLEAN, defaultValue: true },
        friendGenders: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: genderSchema.options },
        datingGenders: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: genderSchema.options },
        minAge: DataTypes.INTEGER,
        maxAge: DataTypes.INTEGER,
        inviteCode: DataTypes.TEXT,
        referredBy: DataTypes.UUID,
        createdAt: DataTypes.DATE,
        suspendedAt: DataTypes.DATE,
        suspensionReason: DataTypes.TEXT,
        deletedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
  associate() {
    Profile.belongsTo(City, { as: 'homeCity' });
  },
};
