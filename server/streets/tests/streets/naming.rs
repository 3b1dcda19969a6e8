use street_fixtures::{ExtractBuilder, create_coordinate};
use turas_streets::{Place, PlaceKind, build_network, choose_list_names, read_extract};

use crate::support::{get_street, import_network, list_names, list_streets};

const UNNAMED_ROAD: &str = "highway=unclassified";

fn create_village() -> ExtractBuilder {
    ExtractBuilder::new()
        .node("place=village,name=Carrick", (0, 0))
        .street("Main Street", &[(0, 0), (200, 0), (400, 0)])
}

fn create_two_villages() -> ExtractBuilder {
    create_village()
        .node("place=village,name=Kilcar", (4000, 0))
        .street("Main Street", &[(4000, 0), (4300, 0)])
}

#[test]
fn joins_nearby_ways_of_one_name_across_a_gap() {
    let builder = create_village().street("Main Street", &[(480, 0), (580, 0)]);

    assert_eq!(
        list_streets(&import_network(&builder)),
        [("Main Street", 500)]
    );
}

#[test]
fn joins_spellings_of_one_name_under_the_commonest() {
    let builder = ExtractBuilder::new()
        .street("Saint Ciarán's Road", &[(0, 0), (250, 0)])
        .street("St. Ciarans  road", &[(250, 0), (300, 0)]);

    assert_eq!(
        list_streets(&import_network(&builder)),
        [("Saint Ciarán's Road", 300)]
    );
}

#[test]
fn cleans_the_text_of_a_name() {
    let builder =
        ExtractBuilder::new().street(" Bo\u{301}thar\0\nNua ;Old Road", &[(0, 0), (50, 0)]);

    assert_eq!(list_names(&import_network(&builder)), ["Bóthar Nua"]);
}

#[test]
fn separates_the_main_streets_of_two_villages() {
    assert_eq!(
        list_streets(&import_network(&create_two_villages())),
        [("Main Street, Carrick", 400), ("Main Street, Kilcar", 300)]
    );
}

#[test]
fn qualifies_a_name_only_in_a_list_that_repeats_it() {
    let network = import_network(&create_two_villages());
    let unique_names = ["Main Street, Carrick", "Main Street, Kilcar"];
    let names = unique_names.map(|name| get_street(&network, name).name.clone());

    assert_eq!(choose_list_names(names[..1].into()), ["Main Street"]);
    assert_eq!(choose_list_names(names.into()), unique_names);
}

#[test]
fn adds_a_short_unnamed_spur_and_its_branches_to_the_street_that_it_leaves() {
    let builder = create_village()
        .way(UNNAMED_ROAD, &[(200, 0), (200, 50), (200, 80)])
        .way("highway=residential", &[(200, 50), (230, 50)]);

    assert_eq!(
        list_streets(&import_network(&builder)),
        [("Main Street", 510)]
    );
}

#[test]
fn names_a_road_by_its_number_also_across_a_named_bridge() {
    let builder = create_village()
        .way("highway=secondary,ref=R263", &[(400, 0), (900, 0)])
        .way(
            "highway=secondary,ref=R263,bridge=yes,name=Glen Bridge",
            &[(900, 0), (930, 0)],
        );

    assert_eq!(
        list_streets(&import_network(&builder)),
        [("Main Street", 400), ("R263", 530)]
    );
}

#[test]
fn makes_an_unnamed_estate_one_street() {
    let builder = create_village()
        .way("highway=residential", &[(200, 0), (200, 100), (200, 300)])
        .way("highway=residential", &[(200, 100), (450, 100)]);

    assert_eq!(
        list_streets(&import_network(&builder)),
        [("Main Street", 400), ("Road off Main Street", 550)]
    );
}

#[test]
fn continues_an_unnamed_country_road_straight_through_a_junction() {
    let builder = create_village()
        .way(UNNAMED_ROAD, &[(200, 0), (200, 900), (900, 900)])
        .way(UNNAMED_ROAD, &[(200, 900), (200, 1500)]);

    assert_eq!(
        list_streets(&import_network(&builder)),
        [
            ("Main Street", 400),
            ("Road near Carrick", 700),
            ("Road off Main Street", 1500)
        ]
    );
}

#[test]
fn distinguishes_roads_off_one_street_by_destination_or_position() {
    let builder = create_village()
        .street("Shore Road", &[(400, -500), (600, -500)])
        .way(UNNAMED_ROAD, &[(400, 0), (400, -500)])
        .way(UNNAMED_ROAD, &[(0, 0), (-2600, 0)])
        .way(UNNAMED_ROAD, &[(200, 0), (200, 400)]);

    assert_eq!(
        list_names(&import_network(&builder))[1..4],
        [
            "Road off Main Street, 1.3 km west of Carrick",
            "Road off Main Street, 300 m north-east of Carrick",
            "Road off Main Street, to Shore Road",
        ]
    );
}

#[test]
fn numbers_roads_that_nothing_else_distinguishes() {
    let builder = ExtractBuilder::new()
        .way(UNNAMED_ROAD, &[(0, 0), (300, 0)])
        .way(UNNAMED_ROAD, &[(0, 50), (30, 50)]);

    assert_eq!(
        list_names(&import_network(&builder)),
        ["Unnamed road (1)", "Unnamed road (2)"]
    );
}

#[test]
fn prefers_a_given_town_to_a_slightly_nearer_townland() {
    let builder = ExtractBuilder::new()
        .node("place=locality,name=Meenaneary", (0, 600))
        .way(UNNAMED_ROAD, &[(0, 0), (300, 0)]);
    let town = Place {
        name: "Ardara".into(),
        kind: PlaceKind::Town,
        coordinate: create_coordinate((0, -900)),
    };

    let network = build_network(&[read_extract(&builder.write_file()).unwrap()], &[town]);

    assert_eq!(list_names(&network), ["Road near Ardara"]);
}
