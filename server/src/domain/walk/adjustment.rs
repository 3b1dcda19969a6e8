//! Selects a range of a recording. test-data/adjustment-cases.json keeps the app's rule equal.

use chrono::{DateTime, TimeDelta, Utc};
use geo::LineString;

use crate::domain::geometry::{
    InvalidPolyline, decode_polyline, decode_polylines, encode_polyline,
};
use crate::domain::validation::InvalidValue;
use crate::entities::walk;
use crate::schemas::walk::WalkSegment;

/// `None` stands for the recording's own start or end.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Adjustment {
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
}

impl From<&walk::Model> for Adjustment {
    fn from(walk: &walk::Model) -> Self {
        Self {
            started_at: walk.adjusted_started_at,
            ended_at: walk.adjusted_ended_at,
        }
    }
}

impl Adjustment {
    pub fn is_empty(self) -> bool {
        self == Self::default()
    }

    /// Checks that this selects a part of `segments`, which must not be empty.
    pub fn check_range(self, segments: &[WalkSegment]) -> Result<(), InvalidValue> {
        let (start, end) = (
            segments[0].started_at,
            segments[segments.len() - 1].ended_at,
        );
        let lacks_times = |segment: &WalkSegment| {
            segment.time_offsets_s.is_none() && !segment.polylines.is_empty()
        };
        for (field, time) in [
            ("adjusted_started_at", self.started_at),
            ("adjusted_ended_at", self.ended_at),
        ] {
            let Some(time) = time else { continue };
            if segments.iter().any(lacks_times) {
                return Err(InvalidValue::new(
                    field,
                    "requires a track with time_offsets_s",
                ));
            }
            if !(start..=end).contains(&time) {
                let requirement = format!("must be between {start} and {end}, got {time}");
                return Err(InvalidValue::new(field, requirement));
            }
            if segments
                .iter()
                .all(|segment| self.intersect_segment(segment).is_none())
            {
                return Err(InvalidValue::new(field, "must leave part of a segment"));
            }
        }
        Ok(())
    }

    /// Returns the lines that were recorded in the selected time.
    pub fn decode_lines(
        self,
        segments: &[WalkSegment],
    ) -> Result<Vec<LineString>, InvalidPolyline> {
        let mut lines = Vec::new();
        for segment in self.crop_segments(segments)? {
            lines.extend(decode_polylines(&segment.polylines)?);
        }
        Ok(lines)
    }

    /// Returns the selected time of `segments`, with the points recorded in it. Both ends are
    /// inclusive, and no point is interpolated.
    pub fn crop_segments(
        self,
        segments: &[WalkSegment],
    ) -> Result<Vec<WalkSegment>, InvalidPolyline> {
        if self.is_empty() {
            return Ok(segments.to_vec());
        }
        segments
            .iter()
            .filter_map(|segment| {
                let (started_at, ended_at) = self.intersect_segment(segment)?;
                Some(crop_segment(segment, started_at, ended_at))
            })
            .collect()
    }

    fn intersect_segment(self, segment: &WalkSegment) -> Option<(DateTime<Utc>, DateTime<Utc>)> {
        let started_at = self
            .started_at
            .map_or(segment.started_at, |time| time.max(segment.started_at));
        let ended_at = self
            .ended_at
            .map_or(segment.ended_at, |time| time.min(segment.ended_at));
        (started_at < ended_at).then_some((started_at, ended_at))
    }
}

fn crop_segment(
    segment: &WalkSegment,
    started_at: DateTime<Utc>,
    ended_at: DateTime<Utc>,
) -> Result<WalkSegment, InvalidPolyline> {
    let (mut polylines, mut time_offsets_s) = (Vec::new(), Vec::new());
    for (polyline, offsets_s) in segment
        .polylines
        .iter()
        .zip(segment.time_offsets_s.iter().flatten())
    {
        // The last offset may be rounded up, past the end of its segment.
        let times = offsets_s.iter().map(|&offset_s| {
            (segment.started_at + TimeDelta::seconds(offset_s.into())).min(segment.ended_at)
        });
        let (points, offsets_s): (Vec<_>, Vec<_>) = decode_polyline(polyline)?
            .into_iter()
            .zip(times)
            .filter(|(_, time)| (started_at..=ended_at).contains(time))
            .map(|(point, time)| (point, (time - started_at).num_seconds() as i32))
            .unzip();
        if points.len() >= 2 {
            polylines.push(encode_polyline(points)?);
            time_offsets_s.push(offsets_s);
        }
    }
    Ok(WalkSegment {
        started_at,
        ended_at,
        polylines,
        time_offsets_s: Some(time_offsets_s),
    })
}
