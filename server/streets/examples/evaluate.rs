//! Measures the accuracy of matching. The argument is a directory with `walks.jsonl` and the
//! `AREA.osm.pbf` of each area that it names.

use std::collections::BTreeMap;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use geo_types::LineString;
use serde::Deserialize;
use turas_streets::geometry::Curve;
use turas_streets::{Network, Track, build_network, match_sections, read_extract};

const SAMPLE_STEP_M: f64 = 5.0;
const MISSED_DISTANCE_M: f64 = 3.0;
const WRONG_DISTANCE_M: f64 = 15.0;

#[derive(Deserialize)]
struct Walk {
    area: String,
    polylines: Vec<String>,
    expected_polylines: Vec<String>,
}

struct Lengths {
    expected_m: f64,
    missed_m: f64,
    wrong_m: f64,
}

fn main() -> Result<()> {
    let argument = std::env::args_os().nth(1);
    let directory = PathBuf::from(argument.context("usage: evaluate DIRECTORY")?);
    let walks_by_area = read_walks(&directory.join("walks.jsonl"))?;
    println!("| Area | Walks | km | Missed | Wrong | Sum |\n| --- | --- | --- | --- | --- | --- |");
    let mut all_lengths = Vec::new();
    for (area, walks) in walks_by_area {
        let path = directory.join(format!("{area}.osm.pbf"));
        let extract = read_extract(&path).with_context(|| format!("cannot read {path:?}"))?;
        let network = build_network(&[extract], &[]);
        let lengths = walks.iter().map(|walk| evaluate_walk(walk, &network));
        let lengths = lengths.collect::<Result<Vec<_>>>()?;
        print_row(&area, &lengths);
        all_lengths.extend(lengths);
    }
    print_row("All", &all_lengths);
    Ok(())
}

fn read_walks(path: &Path) -> Result<BTreeMap<String, Vec<Walk>>> {
    let text = std::fs::read_to_string(path).with_context(|| format!("cannot read {path:?}"))?;
    let mut walks_by_area = BTreeMap::<_, Vec<_>>::new();
    for walk in serde_json::Deserializer::from_str(&text).into_iter::<Walk>() {
        let walk = walk.with_context(|| format!("cannot parse {path:?}"))?;
        let walks = walks_by_area.entry(walk.area.clone()).or_default();
        walks.push(walk);
    }
    Ok(walks_by_area)
}

fn decode_polylines(polylines: &[String]) -> Result<Vec<LineString>> {
    let lines = polylines.iter();
    lines
        .map(|encoded| Ok(polyline::decode_polyline(encoded, 6)?))
        .collect()
}

fn evaluate_walk(walk: &Walk, network: &Network) -> Result<Lengths> {
    let track = Track::new(&decode_polylines(&walk.polylines)?);
    let matched: Vec<Curve> = match_sections(&track, &network.sections)
        .iter()
        .map(|section| Curve::from(&section.line))
        .collect();
    let expected_lines = decode_polylines(&walk.expected_polylines)?;
    let expected: Vec<Curve> = expected_lines.iter().map(Curve::from).collect();
    Ok(Lengths {
        expected_m: expected.iter().map(Curve::length_m).sum(),
        missed_m: measure_distant_length_m(&expected, &matched, MISSED_DISTANCE_M),
        wrong_m: measure_distant_length_m(&matched, &expected, WRONG_DISTANCE_M),
    })
}

/// Returns the length of `curves` that is more than `distance_m` from all of `others`.
fn measure_distant_length_m(curves: &[Curve], others: &[Curve], distance_m: f64) -> f64 {
    let mut length_m = 0.0;
    for curve in curves {
        let points = curve.sample_points(SAMPLE_STEP_M);
        for step in points.windows(2) {
            let point = step[0].midpoint(step[1]);
            let is_distant = |other: &Curve| other.project_point(point).distance_m > distance_m;
            if others.iter().all(is_distant) {
                length_m += curve.length_m() / (points.len() - 1) as f64;
            }
        }
    }
    length_m
}

fn print_row(area: &str, lengths: &[Lengths]) {
    let expected_m: f64 = lengths.iter().map(|walk| walk.expected_m).sum();
    let missed = 100.0 * lengths.iter().map(|walk| walk.missed_m).sum::<f64>() / expected_m;
    let wrong = 100.0 * lengths.iter().map(|walk| walk.wrong_m).sum::<f64>() / expected_m;
    println!(
        "| {area} | {} | {:.0} | {missed:.2}% | {wrong:.2}% | {:.2}% |",
        lengths.len(),
        expected_m / 1000.0,
        missed + wrong
    );
}
