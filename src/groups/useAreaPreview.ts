import { useEffect, useMemo, useState } from 'react';
import type { AreaPreview } from '../api/generated';
import {
  useCommunityQuery,
  type QueryFailure,
} from '../community/useCommunityQuery';
import { encodePolyline } from '../domain/polyline';
import type { Coordinate } from '../types/geo';
import { MIN_CORNER_COUNT } from './area';
import { createAreaPreviewQuery } from './queries';
import type { StreetList } from './streets';
import { usePreviewStreets } from './usePreviewStreets';

/** Taps on a stepper that follow each other sooner share one request. */
const DEBOUNCE_DELAY_MS = 350;

export interface AreaPreviewResult {
  /** Undefined until the server has answered for the current boundary. */
  preview: AreaPreview | undefined;
  failure: QueryFailure | null;
  /** Belongs to an earlier boundary while `preview` is loading. */
  streetList: StreetList | undefined;
}

export function useAreaPreview(boundary: Coordinate[]): AreaPreviewResult {
  const polyline = useMemo(() => encodePolyline(boundary), [boundary]);
  const [debouncedPolyline, setDebouncedPolyline] = useState(polyline);
  const isComplete = boundary.length >= MIN_CORNER_COUNT;

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedPolyline(polyline),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [polyline]);

  const { snapshot, failure } = useCommunityQuery(
    createAreaPreviewQuery(polyline),
    isComplete && polyline === debouncedPolyline,
  );
  const preview = snapshot?.data;
  const streetList = usePreviewStreets(
    polyline,
    preview?.geometry ?? undefined,
  );
  const hasStreets = isComplete && preview?.geometry !== null;

  return { preview, failure, streetList: hasStreets ? streetList : undefined };
}
