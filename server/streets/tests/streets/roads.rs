use street_fixtures::ExtractBuilder;
use turas_streets::{Extract, ExtractError, read_extract};

fn read_way(tags: &str) -> Result<Extract, ExtractError> {
    read_extract(
        &ExtractBuilder::new()
            .way(tags, &[(0, 0), (50, 0)])
            .write_file(),
    )
}

#[test]
fn counts_roads_that_people_live_along_and_may_walk() {
    for tags in [
        "highway=primary",
        "highway=secondary",
        "highway=tertiary",
        "highway=unclassified",
        "highway=residential",
        "highway=living_street",
        "highway=pedestrian",
        "highway=service,name=Mill Yard",
        "highway=trunk,maxspeed=60",
        "highway=trunk,maxspeed=50 km/h",
        "highway=trunk,maxspeed=30 mph",
        "highway=trunk,maxspeed=30mph",
        "highway=residential,tunnel=no,area=no",
        "highway=residential,access=destination",
        "highway=pedestrian,access=no,foot=yes",
    ] {
        assert!(read_way(tags).is_ok(), "{tags}");
    }
}

#[test]
fn ignores_other_ways() {
    for tags in [
        "building=yes",
        "highway=motorway",
        "highway=primary_link",
        "highway=footway,name=Mass Path",
        "highway=track",
        "highway=service",
        "highway=trunk",
        "highway=trunk,maxspeed=80",
        "highway=trunk,maxspeed=40 mph",
        "highway=trunk,maxspeed=none",
        "highway=primary,tunnel=yes",
        "highway=pedestrian,area=yes",
        "highway=residential,access=private",
        "highway=primary,foot=no",
    ] {
        assert!(
            matches!(read_way(tags), Err(ExtractError::NoRoads)),
            "{tags}"
        );
    }
}
