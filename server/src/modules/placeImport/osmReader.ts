import type { Geometry } from 'geojson';

export type OsmTags = Record<string, string>;

export interface OsmFeature {
  /** `node/1`, `way/2` or `relation/3`, whatever the file's format. */
  sourceId: string;
  tags: OsmTags;
  /** Undefined when the file holds no coordinates for the object. */
  geometry: Geometry | undefined;
}

export type ProgressListener = (stage: string, completedCount: number, totalCount: number) => void;

export interface ReadOptions {
  /** Called once per object. Only the objects that it accepts are kept in memory. */
  selectObject: (tags: OsmTags) => boolean;
  onProgress?: ProgressListener;
}

export type OsmReader = (filePath: string, options: ReadOptions) => AsyncIterable<OsmFeature>;
