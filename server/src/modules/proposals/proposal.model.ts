import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { Bill } from '../profiles/profile.schemas.ts';
import type { ProposalStatus } from './proposal.schemas.ts';

export class Proposal extends Model<InferAttributes<Proposal>, InferCreationAttributes<Proposal>> {
  declare id: CreationOptional<string>;
  declare matchId: string;
  declare placeId: string;
  declare proposerId: string;
  declare startsAt: Date;
  /** From the proposer's side. */
  declare bill: Bill;
  declare status: ProposalStatus;
  declare createdAt: Date;
}

export const proposalModel: ModelDefinition = {
  initialize: (sequelize) =>
    Proposal.init(
      {
        id: buildRandomIdAttribute(),
        matchId: DataTypes.UUID,
        placeId: DataTypes.UUID,
        proposerId: DataTypes.UUID,
        startsAt: DataTypes.DATE,
        bill: DataTypes.TEXT,
        status: DataTypes.TEXT,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
