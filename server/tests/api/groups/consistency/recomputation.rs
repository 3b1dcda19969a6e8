//! Derives progress from the tracks, zones and imported sections, without the tables of groups.

use std::collections::{BTreeMap, HashSet};

use chrono::NaiveDate;
use geo::{Contains, Distance, Euclidean, MapCoords, Point, Polygon};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, TransactionTrait};
use turas_server::domain::community::plane::calculate_offset_m;
use turas_server::domain::geometry::decode_polyline;
use turas_server::entities::streets::street_section;
use turas_server::entities::walk;
use turas_server::schemas::groups::Group;
use turas_server::schemas::walk::Walk;
use turas_server::services::community::trimming::{WalkTrimming, load_trimmings};
use turas_streets::{Section, Track, match_sections};
use uuid::Uuid;

use super::model::Model;
use crate::support::TestApp;

const ZONE_RADIUS_M: f64 = 250.5;

/// Maps a street id to its length and its completed length.
type StreetLengths = BTreeMap<i32, (i32, i32)>;

pub async fn assert_progress_matches_model(model: &Model) {
    let sections = load_sections(&model.app).await;
    let mut walked_sections = HashSet::new();
    for walk in model.accounts.iter().flat_map(|account| &account.walks) {
        let groups = model.groups.iter().filter(|group| {
            walk.group_ids.contains(&group.id) && is_within_dates(group, walk.walk.local_date)
        });
        let trimming = load_trimming(&model.app, &walk.walk).await;
        for section in match_sections(&Track::new(&trimming.track.lines), &sections) {
            if is_outside_zones(section, &trimming) {
                walked_sections.extend(groups.clone().map(|group| (group.id, section.id)));
            }
        }
    }
    for group in &model.groups {
        let streets = model.organiser.list_group_streets(group).await;
        let lengths: StreetLengths = streets
            .iter()
            .map(|street| {
                (
                    street.street_id,
                    (street.length_m, street.completed_length_m),
                )
            })
            .collect();
        assert_eq!(
            lengths,
            calculate_lengths(model, group, &sections, &walked_sections)
        );
    }
}

fn calculate_lengths(
    model: &Model,
    group: &Group,
    sections: &[Section],
    walked_sections: &HashSet<(Uuid, i32)>,
) -> StreetLengths {
    let boundary = decode_boundary(group);
    let mut lengths = StreetLengths::new();
    for section in sections
        .iter()
        .filter(|section| boundary.contains(&section.calculate_midpoint()))
    {
        let section_length_m = section.calculate_length_m().round() as i32;
        let (length_m, completed_m) = lengths.entry(section.street_id).or_default();
        *length_m += section_length_m;
        if walked_sections.contains(&(group.id, section.id)) {
            *completed_m += section_length_m;
        }
    }
    lengths.retain(|&street_id, _| !model.exclusions.contains(&(group.id, street_id)));
    for (&street_id, (length_m, completed_m)) in &mut lengths {
        let mut marks = model.accounts.iter().flat_map(|account| &account.marks);
        let is_marked = marks.any(|mark| {
            (mark.group_id, mark.street_id) == (group.id, street_id)
                && is_within_dates(group, mark.date)
        });
        let remaining_m = *length_m - *completed_m;
        if is_marked || remaining_m * 10 <= *length_m || (*completed_m > 0 && remaining_m < 30) {
            *completed_m = *length_m;
        }
    }
    lengths
}

fn is_outside_zones(section: &Section, trimming: &WalkTrimming) -> bool {
    trimming.zones.iter().all(|zone| {
        let line = section
            .line
            .map_coords(|point| calculate_offset_m(zone.center, point));
        Euclidean.distance(&Point::new(0.0, 0.0), &line) >= ZONE_RADIUS_M
    })
}

async fn load_sections(app: &TestApp) -> Vec<Section> {
    let query =
        street_section::Entity::find().filter(street_section::Column::RetiredByImportId.is_null());
    let rows = query.all(app.database()).await.unwrap();
    let sections = rows.into_iter().map(|row| Section {
        id: row.id,
        predecessor_id: None,
        street_id: row.street_id,
        line: decode_polyline(&row.polyline).unwrap(),
        is_carriageway: row.is_carriageway,
    });
    sections.collect()
}

pub async fn load_trimming(app: &TestApp, walk: &Walk) -> WalkTrimming {
    let transaction = app.database().begin().await.unwrap();
    let row = walk::Entity::find_by_id(walk.id)
        .one(&transaction)
        .await
        .unwrap()
        .unwrap();
    load_trimmings(&transaction, row.user_id, &[row])
        .await
        .unwrap()
        .remove(0)
}

pub fn decode_boundary(group: &Group) -> Polygon {
    Polygon::new(
        decode_polyline(&group.boundary_polyline).unwrap(),
        Vec::new(),
    )
}

pub fn is_within_dates(group: &Group, date: NaiveDate) -> bool {
    group.starts_on <= date && group.ends_on.is_none_or(|ends_on| date <= ends_on)
}
