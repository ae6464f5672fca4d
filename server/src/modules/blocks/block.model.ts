import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export class Block extends Model<InferAttributes<Block>, InferCreationAttributes<Block>> {
  declare blockerId: string;
  declare blockedId: string;
  /** Identifies the block to the blocker, who never receives `blockedId`. */
  declare entryId: string;
  /** Copied to another profile of the blocked mailbox, and not listed. */
  declare isInherited: boolean;
  /** As the blocker saw it when blocking, like `photoKey`. Null if the member was hidden from them. */
  declare firstName: string | null;
  declare photoKey: string | null;
  /** Set when the member was blocked through a match's id. */
  declare matchId: string | null;
  declare createdAt: Date;
}

export const blockModel: ModelDefinition = {
  initialize: (sequelize) =>
    Block.init(
      {
        blockerId: { type: DataTypes.UUID, primaryKey: true },
        blockedId: { type: DataTypes.UUID, primaryKey: true },
        entryId: DataTypes.UUID,
        isInherited: DataTypes.BOOLEAN,
        firstName: DataTypes.TEXT,
        photoKey: DataTypes.TEXT,
        matchId: DataTypes.UUID,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
