use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};

use actix_web::{HttpRequest, http::header::X_FORWARDED_FOR};

/// One IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// Returns the address by which a client is rate-limited.
///
/// Each trusted proxy appends one `X-Forwarded-For` entry; the client controls the earlier ones.
pub fn get_client_address(request: &HttpRequest, trusted_proxy_count: usize) -> IpAddr {
    let forwarded_entries: Vec<&str> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .filter_map(|header| header.to_str().ok())
        .flat_map(|header| header.split(','))
        .collect();
    let address = trusted_proxy_count
        .checked_sub(1)
        .and_then(|index| {
            forwarded_entries
                .iter()
                .nth_back(index)?
                .trim()
                .parse()
                .ok()
        })
        .or_else(|| request.peer_addr().map(|peer| peer.ip()))
        .unwrap_or(Ipv4Addr::UNSPECIFIED.into());
    match address.to_canonical() {
        IpAddr::V6(ipv6) => Ipv6Addr::from_bits(ipv6.to_bits() & IPV6_NETWORK_MASK).into(),
        ipv4 => ipv4,
    }
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_address(forwarded_for: &str, trusted_proxy_count: usize) -> String {
        let request = TestRequest::default()
            .peer_addr("127.0.0.1:4000".parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request();
        get_client_address(&request, trusted_proxy_count).to_string()
    }

    #[test]
    fn forwarding_header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address("192.0.2.1", 0), "127.0.0.1");
    }

    #[test]
    fn entry_of_the_trusted_proxy_wins_over_earlier_entries() {
        assert_eq!(resolve_address("192.0.2.1, 192.0.2.2", 1), "192.0.2.2");
    }

    #[test]
    fn ipv6_client_is_identified_by_its_network() {
        assert_eq!(resolve_address("2001:db8:0:1:2:3:4:5", 1), "2001:db8:0:1::");
    }
}
