//! The statistics derived from a walk's segments, and their limits.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;
use geo::LineString;

use crate::domain::geometry::{calculate_length_m, decode_polylines};
use crate::domain::scoring::is_qualifying;
use crate::domain::validation::check_timestamp;
use crate::entities::walk::WalkSource;
use crate::schemas::walk::WalkSegment;

const MAX_SEGMENTS: usize = 500;
const MAX_POLYLINES: usize = 2_000;
const MAX_COORDINATES: usize = 50_000;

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

impl WalkStatistics {
    pub fn is_qualifying(&self, source: WalkSource) -> bool {
        source == WalkSource::Recorded && is_qualifying(self.distance_m, self.moving_seconds)
    }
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
    let (distance_m, coordinate_count) = measure_track(segments)?;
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

/// Returns the distance in meters and the number of coordinates.
fn measure_track(segments: &[WalkSegment]) -> Result<(f64, usize), InvalidWalk> {
    let polyline_count = segments.iter().map(|segment| segment.polylines.len()).sum();
    check_count("polylines", polyline_count, MAX_POLYLINES)?;
    let mut lines = Vec::new();
    for segment in segments {
        let segment_lines = decode_polylines(&segment.polylines)
            .map_err(|error| InvalidWalk::Malformed(error.to_string()))?;
        check_time_offsets(segment, &segment_lines)?;
        lines.extend(segment_lines);
    }
    let coordinate_count = lines.iter().map(|line| line.0.len()).sum();
    check_count("coordinates", coordinate_count, MAX_COORDINATES)?;
    Ok((lines.iter().map(calculate_length_m).sum(), coordinate_count))
}

fn check_time_offsets(segment: &WalkSegment, lines: &[LineString]) -> Result<(), InvalidWalk> {
    let Some(offsets) = &segment.time_offsets_s else {
        return Ok(());
    };
    if !offsets
        .iter()
        .map(Vec::len)
        .eq(lines.iter().map(|line| line.0.len()))
    {
        return Err(InvalidWalk::Malformed(
            "time_offsets_s must have one array for each polyline and one value for each point"
                .into(),
        ));
    }
    let duration_s = (segment.ended_at - segment.started_at)
        .as_seconds_f64()
        .ceil() as i32;
    let bounded_offsets = [&0]
        .into_iter()
        .chain(offsets.iter().flatten())
        .chain([&duration_s]);
    if !bounded_offsets.is_sorted() {
        return Err(InvalidWalk::Malformed(format!(
            "time_offsets_s must ascend between 0 and the segment's duration of {duration_s} s"
        )));
    }
    Ok(())
}

fn check_count(unit: &str, count: usize, max_count: usize) -> Result<(), InvalidWalk> {
    if count > max_count {
        let message = format!("segments must have at most {max_count} {unit}, got {count}");
        return Err(InvalidWalk::Malformed(message));
    }
    Ok(())
}
