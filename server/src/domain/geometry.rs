//! Polyline encoding and distance. In a `Coord`, `x` is the longitude and `y` the latitude.

use geo::{Coord, Distance, HaversineMeasure, Length, LineString, Point};
use polyline::errors::PolylineError;

/// Must equal the app's radius, so that both calculate the same `distance_m`.
pub const EARTH_RADIUS_M: f64 = 6_378_137.0;
pub const EARTH: HaversineMeasure = HaversineMeasure::new(EARTH_RADIUS_M);
const POLYLINE_PRECISION: u32 = 6;
/// A difference of 360 degrees takes 6 characters at precision 6.
const MAX_VALUE_LENGTH: usize = 6;

/// Carries no coordinate, so it is safe to log.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum InvalidPolyline {
    #[error("the polyline is not in Google's encoding at precision {POLYLINE_PRECISION}")]
    Malformed,
    #[error("the polyline has a latitude or longitude out of range")]
    OutOfRange,
}

impl From<PolylineError> for InvalidPolyline {
    fn from(error: PolylineError) -> Self {
        match error {
            PolylineError::LatitudeCoordError { .. }
            | PolylineError::LongitudeCoordError { .. } => Self::OutOfRange,
            _ => Self::Malformed,
        }
    }
}

/// Decodes a polyline of at least one coordinate.
pub fn decode_polyline(encoded: &str) -> Result<LineString, InvalidPolyline> {
    // The polyline crate accepts a truncated last value and bytes outside the alphabet, which
    // the app's decoder would read as different coordinates.
    let mut values = encoded.as_bytes().split_inclusive(is_final_byte);
    if encoded.is_empty() || !values.all(is_complete_value) {
        return Err(InvalidPolyline::Malformed);
    }
    Ok(polyline::decode_polyline(encoded, POLYLINE_PRECISION)?)
}

pub fn decode_polylines(encoded: &[String]) -> Result<Vec<LineString>, InvalidPolyline> {
    encoded
        .iter()
        .map(|polyline| decode_polyline(polyline))
        .collect()
}

fn is_final_byte(byte: &u8) -> bool {
    (b'?'..=b'^').contains(byte)
}

fn is_complete_value(value: &[u8]) -> bool {
    value.len() <= MAX_VALUE_LENGTH
        && value.iter().all(|byte| (b'?'..=b'~').contains(byte))
        && value.last().is_some_and(is_final_byte)
}

pub fn encode_polyline(
    coordinates: impl IntoIterator<Item = Coord>,
) -> Result<String, InvalidPolyline> {
    Ok(polyline::encode_coordinates(
        coordinates,
        POLYLINE_PRECISION,
    )?)
}

pub fn calculate_distance_m(from: Coord, to: Coord) -> f64 {
    EARTH.distance(Point(from), Point(to))
}

pub fn calculate_length_m(line: &LineString) -> f64 {
    EARTH.length(line)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn decode_polyline_rejects_malformed_input() {
        for encoded in ["", "?", "?_", "? ", "é", "_______??"] {
            assert_eq!(
                decode_polyline(encoded),
                Err(InvalidPolyline::Malformed),
                "{encoded:?}"
            );
        }
    }

    #[test]
    fn decode_polyline_rejects_a_latitude_over_90() {
        let offset = encode_polyline([Coord { x: 0.0, y: 50.0 }]).unwrap();

        assert_eq!(
            decode_polyline(&offset.repeat(2)),
            Err(InvalidPolyline::OutOfRange)
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            cases: 2_000,
            rng_seed: RngSeed::Fixed(1),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn decode_polyline_returns_only_valid_coordinates(encoded in "[?-~]{0,24}|.{0,24}") {
            for coordinate in decode_polyline(&encoded).into_iter().flatten() {
                prop_assert!(coordinate.x.abs() <= 180.0 && coordinate.y.abs() <= 90.0);
            }
        }

        #[test]
        fn decode_polyline_inverts_encode_polyline(
            microdegrees in prop::collection::vec(
                (-180_000_000..=180_000_000, -90_000_000..=90_000_000),
                1..10,
            ),
        ) {
            let line: LineString = microdegrees
                .into_iter()
                .map(|(x, y)| (f64::from(x) / 1e6, f64::from(y) / 1e6))
                .collect();

            prop_assert_eq!(decode_polyline(&encode_polyline(line.clone())?)?, line);
        }
    }
}
