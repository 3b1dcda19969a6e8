//! A global grid. A section is stored with the cell of its midpoint, so that a B-tree index
//! answers spatial queries.

use std::ops::RangeInclusive;

use geo_types::{Coord, Line, Polygon};
use itertools::{Itertools, iproduct};

use crate::geometry::EARTH_RADIUS_M;

/// A cell is about 111 m by 133 m in Ireland.
const ROWS_PER_DEGREE: f64 = 1_000.0;
const COLUMNS_PER_DEGREE: f64 = 500.0;
const COLUMN_COUNT: i64 = 360 * COLUMNS_PER_DEGREE as i64;
/// Limits the number of columns in a radius near the poles.
const MIN_LATITUDE_COSINE: f64 = 0.1;

fn get_row(lat: f64) -> i64 {
    ((lat + 90.0) * ROWS_PER_DEGREE).floor() as i64
}

fn get_column(lng: f64) -> i64 {
    ((lng + 180.0) * COLUMNS_PER_DEGREE).floor() as i64
}

fn encode_cell(row: i64, column: i64) -> i64 {
    row * COLUMN_COUNT + column.rem_euclid(COLUMN_COUNT)
}

pub fn get_cell(coordinate: Coord) -> i64 {
    encode_cell(get_row(coordinate.y), get_column(coordinate.x))
}

pub(crate) fn find_cells_in_radius(center: Coord, radius_m: f64) -> impl Iterator<Item = i64> {
    let lat_radius = (radius_m / EARTH_RADIUS_M).to_degrees();
    let lng_radius = lat_radius / center.y.to_radians().cos().max(MIN_LATITUDE_COSINE);
    let rows = get_row(center.y - lat_radius)..=get_row(center.y + lat_radius);
    let columns = get_column(center.x - lng_radius)..=get_column(center.x + lng_radius);
    iproduct!(rows, columns).map(|(row, column)| encode_cell(row, column))
}

/// Returns disjoint ascending ranges of the cells that `polygon` touches, by the non-zero rule.
/// Its edges are straight in degrees, so it cannot cross the antimeridian.
pub fn find_cell_ranges(polygon: &Polygon) -> Vec<RangeInclusive<i64>> {
    let ring = polygon.exterior();
    let rows = ring.coords().map(|corner| get_row(corner.y));
    let Some((first_row, last_row)) = rows.minmax().into_option() else {
        return Vec::new();
    };
    let edges = ring.lines().collect_vec();
    (first_row..=last_row)
        .flat_map(|row| {
            let to_cell = move |lng| encode_cell(row, get_column(lng).min(COLUMN_COUNT - 1));
            let spans = find_longitude_spans(&edges, row).into_iter();
            spans
                .map(move |(first, second)| {
                    (to_cell(first.min(second)), to_cell(first.max(second)))
                })
                .sorted_unstable()
        })
        .coalesce(|left, right| match right.0 <= left.1 + 1 {
            true => Ok((left.0, left.1.max(right.1))),
            false => Err((left, right)),
        })
        .map(|(first, last)| first..=last)
        .collect()
}

/// A point of the polygon in `row` is north of either an edge in that row, or an interior part of
/// the row's southern border.
fn find_longitude_spans(edges: &[Line], row: i64) -> Vec<(f64, f64)> {
    let [south, north] = [row, row + 1].map(|row| row as f64 / ROWS_PER_DEGREE - 90.0);
    let mut spans = Vec::new();
    let mut crossings = Vec::new();
    for edge in edges {
        let (start, end) = (edge.start, edge.end);
        let interpolate_lng =
            |lat: f64| start.x + edge.dx() * ((lat - start.y) / edge.dy()).clamp(0.0, 1.0);
        if start.y.max(end.y) < south || start.y.min(end.y) > north {
            continue;
        }
        spans.push(match edge.dy() {
            0.0 => (start.x, end.x),
            _ => (interpolate_lng(south), interpolate_lng(north)),
        });
        if (start.y > south) != (end.y > south) {
            crossings.push((interpolate_lng(south), edge.dy().signum() as i32));
        }
    }
    crossings.sort_by(|first, second| first.0.total_cmp(&second.0));
    let mut winding_number = 0;
    for ((west, direction), (east, _)) in crossings.into_iter().tuple_windows() {
        winding_number += direction;
        if winding_number != 0 {
            spans.push((west, east));
        }
    }
    spans
}
