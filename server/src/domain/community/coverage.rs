//! Covered area, as distinct H3 resolution-10 cells. A wide viewport reads counts that are
//! rolled up into coarser cells, so the cost of a query does not depend on the zoom level.

use std::{
    collections::{BTreeMap, HashMap},
    ops::RangeInclusive,
};

use h3o::{CellIndex, LatLng, Resolution};

use super::viewport::BoundingBox;

pub const COVERAGE_RESOLUTION: Resolution = Resolution::Ten;
const MAX_DRAWN_CELL_COUNT: usize = 150;
const MAX_RANGE_COUNT: usize = 150;
/// Each range holds the 49 grandchildren of one cell.
const RANGE_DEPTH: u8 = 2;
/// Bounds the distance from a cell's center to its descendants' centers, in mean edge lengths.
const DESCENDANT_RADIUS_FACTOR: f64 = 1.3;
/// Resolution-10 cells within one cell of this resolution have nearly the same area.
const UNIFORM_AREA_RESOLUTION: Resolution = Resolution::Three;

/// The number of covered resolution-10 cells within each cell. Keys share one resolution.
pub type CellCounts = BTreeMap<CellIndex, u32>;

/// Returns index ranges that include every cell centered in `viewport`, at the finest
/// resolution that needs at most 150 ranges.
pub fn find_cell_ranges(viewport: &BoundingBox) -> Vec<RangeInclusive<u64>> {
    let mut cells: Vec<_> = CellIndex::base_cells().collect();
    let mut depth = 0;
    for resolution in Resolution::range(Resolution::Zero, Resolution::Eight) {
        let area = viewport.add_margin(DESCENDANT_RADIUS_FACTOR * resolution.edge_length_m());
        let children: Vec<_> = cells
            .iter()
            .flat_map(|cell| cell.children(resolution))
            .filter(|&cell| is_centered_in(cell, &area))
            .take(MAX_RANGE_COUNT + 1)
            .collect();
        if children.len() > MAX_RANGE_COUNT {
            break;
        }
        (cells, depth) = (children, u8::from(resolution));
    }

    let resolution = Resolution::try_from(depth + RANGE_DEPTH).expect("depth is at most 8");
    cells
        .into_iter()
        .filter_map(|cell| {
            let mut descendants = cell.children(resolution).map(u64::from);
            Some(descendants.next()?..=descendants.last()?)
        })
        .collect()
}

pub fn is_centered_in(cell: CellIndex, area: &BoundingBox) -> bool {
    let center = LatLng::from(cell);
    area.contains(center.lat(), center.lng())
}

pub fn calculate_area_m2(counts: &CellCounts) -> f64 {
    let mut unit_areas_m2 = HashMap::new();
    counts.iter().fold(0.0, |area_m2, (cell, &count)| {
        let region = cell.parent(UNIFORM_AREA_RESOLUTION).unwrap_or(*cell);
        let unit_area_m2 = unit_areas_m2.entry(region).or_insert_with(|| {
            region.area_m2() / region.children_count(COVERAGE_RESOLUTION) as f64
        });
        area_m2 + *unit_area_m2 * f64::from(count)
    })
}

/// Merges cells into their parents until at most 150 remain.
pub fn merge_cells_for_drawing(mut counts: CellCounts) -> CellCounts {
    while counts.len() > MAX_DRAWN_CELL_COUNT {
        let mut parent_counts = CellCounts::new();
        for (cell, count) in counts {
            let parent = cell
                .resolution()
                .pred()
                .and_then(|resolution| cell.parent(resolution));
            *parent_counts
                .entry(parent.expect("resolution 0 has only 122 cells"))
                .or_default() += count;
        }
        counts = parent_counts;
    }
    counts
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(1),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn ranges_include_every_cell_centered_in_the_viewport(
            (west, south) in (-180.0..180.0, -90.0..90.0),
            size_exponent in -3.0..2.5,
            fractions in prop::collection::vec((0.0..1.0, 0.0..1.0), 200),
        ) {
            let size = 10_f64.powf(size_exponent);
            let viewport = BoundingBox { west, south, east: west + size, north: f64::min(south + size, 90.0) };

            let ranges = find_cell_ranges(&viewport);

            let resolution = CellIndex::try_from(*ranges[0].start()).unwrap().resolution();
            for (x, y) in fractions {
                let point = LatLng::new(south + y * (viewport.north - south), west + x * size);
                let cell = point.unwrap().to_cell(resolution);
                let is_included = ranges.iter().any(|range| range.contains(&cell.into()));
                prop_assert!(is_included || !is_centered_in(cell, &viewport));
            }
        }
    }

    #[test]
    fn merging_bounds_the_cell_count_and_keeps_the_total() {
        let region = LatLng::new(53.3, -6.3).unwrap().to_cell(Resolution::Six);
        let counts = region
            .children(COVERAGE_RESOLUTION)
            .map(|cell| (cell, 1))
            .collect();

        let merged_counts = merge_cells_for_drawing(counts);

        assert_eq!(merged_counts.len(), 49);
        assert_eq!(merged_counts.values().sum::<u32>(), 2401);
    }
}
