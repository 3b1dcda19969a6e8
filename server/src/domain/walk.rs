//! Validation of an uploaded walk, and the statistics derived from its segments.

use std::collections::HashSet;

use chrono::{DateTime, NaiveDate, SubsecRound, TimeDelta, Utc};
use chrono_tz::Tz;

use super::geometry::{calculate_length_m, decode_polyline};
use super::validation::{InvalidValue, check_timestamp, parse_free_text};
use crate::schemas::walk::{PrayerMarker, WalkSegment, WalkUpload};

const MAX_SEGMENTS: usize = 500;
const MAX_POLYLINES: usize = 2_000;
const MAX_COORDINATES: usize = 50_000;
const MAX_MARKERS: usize = 200;
const MAX_FOCUS_LENGTH: usize = 80;
const MAX_NOTE_LENGTH: usize = 500;
const MAX_MARKER_TEXT_LENGTH: usize = 200;

const MAX_SPAN: TimeDelta = TimeDelta::hours(12);
const SPAN_TOLERANCE: TimeDelta = TimeDelta::minutes(1);
const CLOCK_TOLERANCE: TimeDelta = TimeDelta::minutes(5);
const MAX_SPEED_MPS: f64 = 4.5;
const SPEED_TOLERANCE_FACTOR: f64 = 1.05;
const DISTANCE_TOLERANCE_M: f64 = 100.0;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum InvalidWalk {
    #[error("{0}")]
    Malformed(String),
    #[error("segments must not end after the server's time {now}, got {ended_at}")]
    InFuture {
        ended_at: DateTime<Utc>,
        now: DateTime<Utc>,
    },
    #[error(
        "segments must average at most {MAX_SPEED_MPS} m/s, got {distance_m:.0} m in {moving_seconds} s"
    )]
    TooFast {
        distance_m: f64,
        moving_seconds: i64,
    },
    #[error("segments must span at most {} s, got {span_seconds} s", MAX_SPAN.num_seconds())]
    TooLong { span_seconds: i64 },
}

#[derive(Debug, PartialEq)]
pub struct WalkStatistics {
    pub local_date: NaiveDate,
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub moving_seconds: i32,
    pub distance_m: i32,
    pub coordinate_count: i32,
}

/// Validates every field of `upload` except `segments`, and returns them as they are stored.
pub fn normalize_upload(upload: WalkUpload) -> Result<WalkUpload, InvalidValue> {
    check_timestamp("updated_at", upload.updated_at)?;
    Ok(WalkUpload {
        focus: parse_free_text("focus", upload.focus, MAX_FOCUS_LENGTH)?,
        note: parse_free_text("note", upload.note, MAX_NOTE_LENGTH)?,
        markers: upload.markers.map(normalize_markers).transpose()?,
        // A retry must compare equal to the stored value, and PostgreSQL keeps microseconds.
        updated_at: upload.updated_at.trunc_subsecs(6),
        ..upload
    })
}

fn normalize_markers(markers: Vec<PrayerMarker>) -> Result<Vec<PrayerMarker>, InvalidValue> {
    let marker_count = markers.len();
    if marker_count > MAX_MARKERS {
        let requirement = format!("must have at most {MAX_MARKERS} items, got {marker_count}");
        return Err(InvalidValue::new("markers", requirement));
    }
    let ids: HashSet<_> = markers.iter().map(|marker| marker.id).collect();
    if ids.len() < marker_count {
        return Err(InvalidValue::new(
            "markers.id",
            "must be unique within the walk",
        ));
    }
    markers.into_iter().map(normalize_marker).collect()
}

fn normalize_marker(marker: PrayerMarker) -> Result<PrayerMarker, InvalidValue> {
    if marker.lat.abs() > 90.0 {
        return Err(InvalidValue::new(
            "markers.lat",
            "must be between -90 and 90",
        ));
    }
    if marker.lng.abs() > 180.0 {
        return Err(InvalidValue::new(
            "markers.lng",
            "must be between -180 and 180",
        ));
    }
    check_timestamp("markers.created_at", marker.created_at)?;
    Ok(PrayerMarker {
        text: parse_free_text("markers.text", marker.text, MAX_MARKER_TEXT_LENGTH)?,
        ..marker
    })
}

/// Derives the statistics of `segments`, or rejects them if no walk could have produced them.
pub fn calculate_statistics(
    segments: &[WalkSegment],
    time_zone: Tz,
    now: DateTime<Utc>,
) -> Result<WalkStatistics, InvalidWalk> {
    let (started_at, ended_at) = find_time_range(segments)?;
    let span = ended_at - started_at;
    if span > MAX_SPAN + SPAN_TOLERANCE {
        return Err(InvalidWalk::TooLong {
            span_seconds: span.num_seconds(),
        });
    }

    let moving_time: TimeDelta = segments
        .iter()
        .map(|segment| segment.ended_at - segment.started_at)
        .sum();
    let moving_seconds = moving_time.num_seconds();
    let (distance_m, coordinate_count) = measure_route(segments)?;
    let max_distance_m = MAX_SPEED_MPS * SPEED_TOLERANCE_FACTOR * moving_time.as_seconds_f64()
        + DISTANCE_TOLERANCE_M;
    // The haversine formula can give NaN for antipodal coordinates.
    if distance_m > max_distance_m || distance_m.is_nan() {
        return Err(InvalidWalk::TooFast {
            distance_m,
            moving_seconds,
        });
    }

    // Checked last, because the app retries after this error and after no other.
    if ended_at > now + CLOCK_TOLERANCE {
        return Err(InvalidWalk::InFuture { ended_at, now });
    }
    Ok(WalkStatistics {
        local_date: started_at.with_timezone(&time_zone).date_naive(),
        started_at,
        ended_at,
        moving_seconds: moving_seconds as i32,
        distance_m: distance_m.floor() as i32,
        coordinate_count: coordinate_count as i32,
    })
}

fn find_time_range(
    segments: &[WalkSegment],
) -> Result<(DateTime<Utc>, DateTime<Utc>), InvalidWalk> {
    check_count("items", segments.len(), MAX_SEGMENTS)?;
    let timestamps: Vec<_> = segments
        .iter()
        .flat_map(|segment| [segment.started_at, segment.ended_at])
        .collect();
    let [started_at, .., ended_at] = timestamps[..] else {
        return Err(InvalidWalk::Malformed("segments must not be empty".into()));
    };
    if !timestamps.is_sorted() {
        return Err(InvalidWalk::Malformed(
            "started_at and ended_at must ascend through segments".into(),
        ));
    }
    check_timestamp("started_at", started_at)
        .map_err(|error| InvalidWalk::Malformed(error.to_string()))?;
    Ok((started_at, ended_at))
}

/// Returns the distance in metres and the number of coordinates.
fn measure_route(segments: &[WalkSegment]) -> Result<(f64, usize), InvalidWalk> {
    let polylines = segments.iter().flat_map(|segment| &segment.polylines);
    check_count("polylines", polylines.clone().count(), MAX_POLYLINES)?;
    let lines = polylines
        .map(|polyline| decode_polyline(polyline))
        .collect::<Result<Vec<_>, _>>()
        .map_err(|error| InvalidWalk::Malformed(error.to_string()))?;
    let coordinate_count = lines.iter().map(|line| line.0.len()).sum();
    check_count("coordinates", coordinate_count, MAX_COORDINATES)?;
    Ok((lines.iter().map(calculate_length_m).sum(), coordinate_count))
}

fn check_count(unit: &str, count: usize, max_count: usize) -> Result<(), InvalidWalk> {
    if count > max_count {
        let message = format!("segments must have at most {max_count} {unit}, got {count}");
        return Err(InvalidWalk::Malformed(message));
    }
    Ok(())
}
