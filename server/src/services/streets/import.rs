//! The steps of the `import-streets` command. They block, so they must not run in the server.

use std::path::Path;

use anyhow::Context;
use geo::Coord;
use sea_orm::{DatabaseConnection, DbErr, EntityTrait, QueryOrder};
use turas_streets::{Extract, Place, PlaceKind, Section, build_network, read_extract};

use super::replacement::replace_network;
use crate::entities::community::town;

pub struct ImportSummary {
    pub street_count: usize,
    pub section_count: usize,
    pub length_m: f64,
}

pub fn read_extracts(
    paths: &[impl AsRef<Path>],
    report_progress: impl Fn(&str),
) -> anyhow::Result<Vec<Extract>> {
    let extracts = paths.iter().map(AsRef::as_ref).map(|path| {
        report_progress(&format!("Reading {}", path.display()));
        read_extract(path).with_context(|| format!("cannot import {}", path.display()))
    });
    extracts.collect()
}

/// Replaces the stored streets with those of `extracts`, in one transaction.
pub async fn import_extracts(
    database: &DatabaseConnection,
    extracts: Vec<Extract>,
    report_progress: impl Fn(&str),
) -> anyhow::Result<ImportSummary> {
    report_progress("Building streets");
    let network = build_network(&extracts, &load_towns(database).await?);
    drop(extracts);
    let summary = ImportSummary {
        street_count: network.streets.len(),
        section_count: network.sections.len(),
        length_m: network
            .sections
            .iter()
            .map(Section::calculate_length_m)
            .sum(),
    };
    replace_network(database, network, report_progress)
        .await
        .context("cannot store the streets")?;
    Ok(summary)
}

async fn load_towns(database: &DatabaseConnection) -> Result<Vec<Place>, DbErr> {
    let towns = town::Entity::find()
        .order_by_asc(town::Column::Id)
        .all(database)
        .await?;
    let places = towns.into_iter().map(|town| Place {
        name: town.name,
        kind: PlaceKind::Village,
        coordinate: Coord::from((town.lng, town.lat)),
    });
    Ok(places.collect())
}
