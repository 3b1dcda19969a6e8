use itertools::Itertools;
use street_fixtures::{ExtractBuilder, create_line};
use turas_streets::cells::get_cell;
use turas_streets::{Track, match_sections};

use crate::support::{import_network, sum_length_m};

/// Main Street runs east, with Back Street 25 m north of it. Cross Street has a 10 m section.
fn create_town() -> ExtractBuilder {
    ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (180, 0), (360, 0)])
        .street("Back Street", &[(0, 25), (180, 25), (360, 25)])
        .street("Cross Street", &[(180, -180), (180, -10)])
        .street(
            "Cross Street",
            &[(180, -10), (180, 0), (180, 25), (180, 180)],
        )
}

/// Returns a fix about every 5 m along `corners`.
fn create_fixes(corners: &[(i32, i32)]) -> Vec<(i32, i32)> {
    let legs = corners.iter().tuple_windows().flat_map(|(from, to)| {
        let count = (to.0 - from.0).abs().max((to.1 - from.1).abs()) / 5 + 1;
        (0..=count).map(move |index| {
            (
                from.0 + (to.0 - from.0) * index / count,
                from.1 + (to.1 - from.1) * index / count,
            )
        })
    });
    legs.collect()
}

/// Returns each street with its completed length, such as "Main Street 360", in the order walked.
fn match_fixes(builder: ExtractBuilder, lines: &[Vec<(i32, i32)>]) -> Vec<String> {
    let mut network = import_network(&builder);
    let track = Track::new(&lines.iter().map(|fixes| create_line(fixes)).collect_vec());
    let cells = track.find_cells();
    network
        .sections
        .retain(|section| cells.contains(&get_cell(section.calculate_midpoint())));
    let sections = match_sections(&track, &network.sections);
    let street_ids = sections.iter().map(|section| section.street_id).unique();
    let descriptions = street_ids.map(|id| {
        let street = network
            .streets
            .iter()
            .find(|street| street.id == id)
            .unwrap();
        let length_m = sum_length_m(
            sections
                .iter()
                .copied()
                .filter(|section| section.street_id == id),
        );
        format!("{} {length_m}", street.name.short)
    });
    descriptions.collect()
}

fn match_walk(builder: ExtractBuilder, corners: &[(i32, i32)]) -> Vec<String> {
    match_fixes(builder, &[create_fixes(corners)])
}

#[test]
fn completes_a_street_from_either_side_and_not_its_parallel() {
    for north_m in [-25, -10, 0, 10] {
        let streets = match_walk(create_town(), &[(360, north_m), (0, north_m)]);

        assert_eq!(streets, ["Main Street 360"], "{north_m} m north");
    }
}

#[test]
fn stays_on_a_street_while_gps_drifts_onto_its_parallel() {
    let corners = [(0, 0), (40, 0), (80, 22), (110, 22), (150, 0), (360, 0)];

    assert_eq!(match_walk(create_town(), &corners), ["Main Street 360"]);
}

#[test]
fn lists_streets_in_the_order_walked() {
    let corners = [(0, 25), (180, 25), (180, -180), (180, 0), (360, 0)];

    assert_eq!(
        match_walk(create_town(), &corners),
        ["Back Street 180", "Cross Street 205", "Main Street 180"]
    );
}

#[test]
fn completes_nothing_by_crossing_streets() {
    for corners in [[(90, -100), (90, 100)], [(0, -60), (120, 90)]] {
        assert!(
            match_walk(create_town(), &corners).is_empty(),
            "{corners:?}"
        );
    }
}

#[test]
fn ignores_a_side_street_where_the_walker_crosses_the_road() {
    let corners = [(0, 6), (180, 6), (180, -10), (360, -10)];

    assert_eq!(match_walk(create_town(), &corners), ["Main Street 360"]);
}

#[test]
fn completes_a_street_while_calling_at_each_door() {
    let doors = (0..=360).step_by(20);
    let corners = doors.flat_map(|east_m| [(east_m, -5), (east_m, -15), (east_m, -5)]);

    assert_eq!(
        match_walk(create_town(), &corners.collect_vec()),
        ["Main Street 360"]
    );
}

#[test]
fn completes_a_short_street_between_two_paths() {
    let builder = ExtractBuilder::new().street("Park Row", &[(0, 0), (70, 0)]);
    let corners = [(0, -150), (0, -5), (70, -5), (70, 150)];

    assert_eq!(match_walk(builder, &corners), ["Park Row 70"]);
}

#[test]
fn does_not_complete_a_section_that_is_half_walked() {
    assert_eq!(
        match_walk(create_town(), &[(0, 0), (135, 0)]),
        ["Main Street 90"]
    );
}

#[test]
fn completes_nothing_while_standing_at_a_junction() {
    let corners = [(176, 3), (184, -4), (183, 4), (177, -3)].repeat(50);

    assert!(match_walk(create_town(), &corners).is_empty());
}

#[test]
fn follows_a_leg_without_fixes_only_up_to_100_m() {
    let create_sparse_fixes = |step_m| {
        (0..=360)
            .step_by(step_m)
            .map(|east_m| (east_m, 0))
            .collect()
    };

    assert_eq!(
        match_fixes(create_town(), &[create_sparse_fixes(90)]),
        ["Main Street 360"]
    );
    assert!(match_fixes(create_town(), &[create_sparse_fixes(120)]).is_empty());
}

#[test]
fn does_not_join_separate_lines() {
    let lines = [
        create_fixes(&[(0, 0), (90, 0)]),
        create_fixes(&[(180, 0), (270, 0)]),
    ];

    assert_eq!(match_fixes(create_town(), &lines), ["Main Street 180"]);
}

#[test]
fn completes_a_section_that_a_pause_divides() {
    let lines = [
        create_fixes(&[(0, 0), (45, 0)]),
        create_fixes(&[(45, 0), (90, 0)]),
    ];

    assert_eq!(match_fixes(create_town(), &lines), ["Main Street 90"]);
}

#[test]
fn accepts_lines_without_length() {
    let lines = [vec![], vec![(0, 0)], vec![(180, 0); 3]];

    assert!(match_fixes(create_town(), &lines).is_empty());
}

fn create_parallel_ways(tags: &str) -> ExtractBuilder {
    ExtractBuilder::new()
        .way(tags, &[(0, 0), (300, 0)])
        .way(tags, &[(300, 26), (0, 26)])
}

#[test]
fn completes_both_sides_of_a_dual_carriageway() {
    for tags in [
        "highway=primary,name=Ring Road",
        "highway=residential,oneway=yes,name=Ring Road",
    ] {
        let streets = match_walk(create_parallel_ways(tags), &[(0, -15), (300, -15)]);

        assert_eq!(streets, ["Ring Road 600"], "{tags}");
    }
}

#[test]
fn does_not_complete_a_parallel_road_of_the_same_estate() {
    let builder = create_parallel_ways("highway=residential,name=Oaklands");

    assert_eq!(match_walk(builder, &[(0, -5), (300, -5)]), ["Oaklands 300"]);
}

fn create_cul_de_sac() -> ExtractBuilder {
    ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (90, 0), (180, 0)])
        .street("The Close", &[(90, 0), (90, 70)])
        .street("The Close", &[(90, 70), (90, 90)])
}

#[test]
fn completes_a_cul_de_sac_when_turning_a_few_doors_before_its_end() {
    let corners = [(0, 4), (86, 4), (86, 65), (94, 65), (94, 4), (180, 4)];

    assert_eq!(
        match_walk(create_cul_de_sac(), &corners),
        ["Main Street 180", "The Close 90"]
    );
}

#[test]
fn does_not_complete_a_cul_de_sac_when_turning_near_its_entrance() {
    let corners = [(0, 4), (86, 4), (86, 30), (94, 30), (94, 4), (180, 4)];

    assert_eq!(
        match_walk(create_cul_de_sac(), &corners),
        ["Main Street 180"]
    );
}

#[test]
fn does_not_complete_a_short_cul_de_sac_by_stopping_at_its_entrance() {
    let builder = create_town().street("Tiny Court", &[(360, 0), (360, -20)]);

    assert_eq!(
        match_walk(builder, &[(0, -4), (360, -4)]),
        ["Main Street 360"]
    );
}
