use geo::Contains;
use geo_types::{Coord, LineString, Polygon};
use itertools::Itertools;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use street_fixtures::{create_coordinate, create_line};
use turas_streets::Track;
use turas_streets::cells::{find_cell_ranges, get_cell};

fn create_polygon(corners: &[(i32, i32)]) -> Polygon {
    Polygon::new(create_line(corners), Vec::new())
}

#[test]
fn find_cell_ranges_omits_the_hollow_of_a_concave_polygon() {
    let polygon = create_polygon(&[(0, 0), (5000, 9000), (0, 1000), (-5000, 9000)]);
    let cell = get_cell(create_coordinate((0, 5000)));

    assert!(
        !find_cell_ranges(&polygon)
            .iter()
            .any(|range| range.contains(&cell))
    );
}

#[test]
fn find_cells_returns_few_cells_at_the_antimeridian_and_the_poles() {
    for points in [
        [(179.9998, -16.8), (-179.9998, -16.8)],
        [(0.0, 89.9999), (0.0, 90.0)],
    ] {
        let cells = Track::new(&[LineString::from(points.to_vec())]).find_cells();

        assert!(cells.len() < 50, "{points:?}");
        assert!(
            points
                .iter()
                .all(|&point| cells.contains(&get_cell(Coord::from(point))))
        );
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn find_cell_ranges_covers_each_interior_point_once(
        corners in prop::collection::vec((0..2000, 0..2000), 3..9),
    ) {
        let polygon = create_polygon(&corners);
        let ranges = find_cell_ranges(&polygon);

        let grid = (0..2000).step_by(47).cartesian_product((0..2000).step_by(53));
        for point in grid.map(create_coordinate).filter(|point| polygon.contains(point)) {
            let cell = get_cell(point);
            prop_assert_eq!(ranges.iter().filter(|range| range.contains(&cell)).count(), 1);
        }
    }
}
